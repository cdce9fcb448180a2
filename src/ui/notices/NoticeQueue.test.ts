import {NoticeQueue} from './NoticeQueue';

describe('NoticeQueue', () => {
  it('shows the next notice after the current one is dismissed', () => {
    const notices = new NoticeQueue();
    notices.showNotice({tone: 'info', title: 'First'});
    notices.showNotice({tone: 'info', title: 'Second'});

    notices.dismissCurrentNotice();

    expect(notices.currentNotice.title).toBe('Second');
  });

  it('ignores a notice that is already queued', () => {
    const notices = new NoticeQueue();
    notices.showNotice({tone: 'error', title: 'Upload failed'});
    notices.showNotice({tone: 'error', title: 'Upload failed'});

    notices.dismissCurrentNotice();

    expect(notices.currentNotice).toBeNull();
  });
});
