import {emailSchema} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import {makeAutoObservable, runInAction} from 'mobx';

import type {Clock} from '../../platform/clock';
import type {Unsubscribe} from '../../platform/subscription';
import type {NetworkStore} from '../sync/NetworkStore';
import {type AccountFailure, getAccountFailure} from './accountFailure';

const RESEND_DELAY_MS = 30_000;

export interface CodeRequests {
  requestCode: (email: string) => Promise<void>;
  submitCode: (email: string, code: string) => Promise<void>;
}

interface EmailCodeStoreDependencies extends CodeRequests {
  network: Pick<NetworkStore, 'isOnline'>;
  clock: Clock;
}

/** One attempt to prove an email with a mailed code: to sign in, or to change the email. */
export class EmailCodeStore {
  step: 'email' | 'code' | 'verified' = 'email';
  code = '';
  pendingRequest: 'send_code' | 'verify_code' | null = null;
  failure: AccountFailure | null = null;
  resendDelayS = 0;

  private cancelCountdown: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: EmailCodeStoreDependencies,
    public email = '',
  ) {
    makeAutoObservable<this, 'dependencies' | 'cancelCountdown'>(this, {
      dependencies: false,
      cancelCountdown: false,
    });
  }

  setEmail(email: string): void {
    this.email = email;
    this.failure = null;
  }

  /** Keeps the digits of typed or pasted text, and verifies them once they form a new code. */
  async setCode(text: string): Promise<void> {
    const code = text.replace(/\D/g, '').slice(0, API_LIMITS.signInCodeLength);
    if (code === this.code) {
      return;
    }
    this.code = code;
    this.failure = null;
    if (code.length === API_LIMITS.signInCodeLength) {
      await this.verifyCode();
    }
  }

  editEmail(): void {
    this.step = 'email';
    this.failure = null;
  }

  async sendCode(): Promise<void> {
    const {clock, requestCode} = this.dependencies;
    const email = emailSchema.safeParse(this.email).data;
    if (email === undefined) {
      this.failure = 'invalid_email';
      return;
    }
    await this.runRequest('send_code', async () => {
      await requestCode(email);
      runInAction(() => {
        this.email = email;
        this.code = '';
        this.step = 'code';
        this.updateCountdown(clock.getTimestamp() + RESEND_DELAY_MS);
      });
    });
  }

  async verifyCode(): Promise<void> {
    if (this.code.length < API_LIMITS.signInCodeLength) {
      this.failure = 'incomplete_code';
      return;
    }
    await this.runRequest('verify_code', async () => {
      await this.dependencies.submitCode(this.email, this.code);
      runInAction(() => (this.step = 'verified'));
    });
  }

  stopCountdown(): void {
    this.cancelCountdown?.();
  }

  private async runRequest(
    name: EmailCodeStore['pendingRequest'],
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    if (this.pendingRequest !== null) {
      return;
    }
    this.pendingRequest = name;
    this.failure = null;
    const failure = await sendRequest().then(
      () => null,
      (error: unknown) => getAccountFailure(error, this.dependencies.network.isOnline),
    );
    runInAction(() => {
      this.failure = failure;
      this.pendingRequest = null;
      if (failure === 'invalid_code' || failure === 'code_expired') {
        // A full field would ignore the next code that is pasted or autofilled.
        this.code = '';
      }
      if (failure === 'email_in_use') {
        this.step = 'email';
      }
    });
  }

  /** Wall-clock time keeps passing while the user reads the email in another app. */
  private updateCountdown(resendTimestamp: number): void {
    const {clock} = this.dependencies;
    this.stopCountdown();
    this.resendDelayS = Math.max(0, Math.ceil((resendTimestamp - clock.getTimestamp()) / 1000));
    if (this.resendDelayS > 0) {
      this.cancelCountdown = clock.setTimeout(() => this.updateCountdown(resendTimestamp), 1000);
    }
  }
}
