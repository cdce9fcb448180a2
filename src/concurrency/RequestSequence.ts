/** Keeps a slow response from replacing newer state. */
export class RequestSequence {
  private lastIssuedId = 0;
  private lastAcceptedId = 0;

  issueRequestId(): number {
    return ++this.lastIssuedId;
  }

  /** False when a later request has already been answered, or after `discardPendingRequests`. */
  acceptResponse(requestId: number): boolean {
    const isNewest = this.isPending(requestId);
    if (isNewest) {
      this.lastAcceptedId = requestId;
    }
    return isNewest;
  }

  isPending(requestId: number): boolean {
    return requestId > this.lastAcceptedId;
  }

  discardPendingRequests(): void {
    this.lastAcceptedId = this.lastIssuedId;
  }
}
