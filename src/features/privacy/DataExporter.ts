import {type ExportScope, privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {makeAutoObservable, observableRef, reaction, runInAction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import type {Platform} from '../../platform/platform';
import {type AccountFailure, getAccountFailure} from '../account/accountFailure';
import type {AccountStore} from '../account/AccountStore';
import type {ApiClient} from '../sync/ApiClient';
import type {NetworkStore} from '../sync/NetworkStore';
import {ARCHIVE_PATH, downloadArchive} from './downloadArchive';

/** An export must not fill the phone that a trip records to. */
const RESERVED_BYTES = 500_000_000;

type ExportState =
  | {status: 'idle'}
  | {status: 'downloading'; receivedBytes: number; expectedBytes: number}
  | {status: 'ready'}
  | {status: 'no_space'; requiredBytes: number}
  | {status: 'failed'; failure: AccountFailure};

interface DataExporterDependencies {
  platform: Pick<Platform, 'clock' | 'fileSystem' | 'httpClient' | 'shareSheet'>;
  api: ApiClient;
  account: Pick<AccountStore, 'accountId'>;
  network: Pick<NetworkStore, 'isOnline'>;
}

/** "Download my data". The download goes on while the user is on another screen. */
export class DataExporter {
  state: ExportState = {status: 'idle'};

  private abortController: AbortController | null = null;

  constructor(private readonly dependencies: DataExporterDependencies) {
    makeAutoObservable<this, 'dependencies' | 'abortController'>(this, {
      dependencies: false,
      abortController: false,
      state: observableRef,
    });
    // The archive outlives neither a launch nor its account's use of this phone.
    reaction(
      () => dependencies.account.accountId,
      () => void this.discardExport(),
      {fireImmediately: true},
    );
  }

  /** Never rejects: `state` gives the outcome. */
  async startExport(scope: ExportScope, expectedBytes: number): Promise<void> {
    if (this.state.status === 'downloading') {
      return;
    }
    this.abortController = new AbortController();
    const {signal} = this.abortController;
    this.state = {status: 'downloading', receivedBytes: 0, expectedBytes};
    try {
      this.setState(await this.download(scope, expectedBytes, signal), signal);
    } catch (error) {
      if (!signal.aborted) {
        await this.deleteArchive();
        const failure = getAccountFailure(error, this.dependencies.network.isOnline);
        this.setState({status: 'failed', failure}, signal);
      }
    }
  }

  async shareArchive(): Promise<void> {
    try {
      await this.dependencies.platform.shareSheet.shareFile(ARCHIVE_PATH, 'application/zip');
    } catch {
      runInAction(() => (this.state = {status: 'failed', failure: 'unexpected'}));
    }
  }

  /** Cancels a download, and removes the archive from the phone. */
  async discardExport(): Promise<void> {
    this.abortController?.abort();
    this.state = {status: 'idle'};
    await this.deleteArchive();
  }

  private async download(
    scope: ExportScope,
    expectedBytes: number,
    signal: AbortSignal,
  ): Promise<ExportState> {
    const {api, platform} = this.dependencies;
    await this.deleteArchive();
    const requiredBytes = expectedBytes + RESERVED_BYTES;
    if ((await platform.fileSystem.getFreeBytes()) < requiredBytes) {
      return {status: 'no_space', requiredBytes};
    }
    const {url} = await api.callEndpoint(privacyEndpoints.createExportUrl, {body: {scope}, signal});
    await downloadArchive(platform, {
      url,
      signal,
      onProgress: receivedBytes =>
        this.setState({status: 'downloading', receivedBytes, expectedBytes}, signal),
    });
    return {status: 'ready'};
  }

  /** A cancelled download no longer changes the state. */
  private setState(state: ExportState, signal: AbortSignal): void {
    if (!signal.aborted) {
      this.state = state;
    }
  }

  private deleteArchive(): Promise<void> {
    const {fileSystem} = this.dependencies.platform;
    return logFailure('Deleting the data archive', fileSystem.deleteFile(ARCHIVE_PATH));
  }
}
