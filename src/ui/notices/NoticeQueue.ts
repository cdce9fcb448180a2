import {action, computed, makeObservable, observableRef} from 'mobx';

export interface Notice {
  tone: 'info' | 'success' | 'warning' | 'error';
  title: string;
  message?: string;
}

/** Notices that wait to be shown one at a time, including those raised before the first render. */
export class NoticeQueue {
  private notices: readonly Notice[] = [];

  constructor() {
    makeObservable<this, 'notices'>(this, {
      notices: observableRef,
      currentNotice: computed,
      showNotice: action,
      dismissCurrentNotice: action,
    });
  }

  get currentNotice(): Notice | null {
    return this.notices[0] ?? null;
  }

  /** Ignores a notice whose text is already showing or waiting. */
  showNotice(notice: Notice): void {
    const isDuplicate = this.notices.some(
      ({title, message}) => title === notice.title && message === notice.message,
    );
    if (!isDuplicate) {
      this.notices = [...this.notices, notice];
    }
  }

  dismissCurrentNotice(): void {
    this.notices = this.notices.slice(1);
  }
}
