import {RequestSequence} from './RequestSequence';

it('rejects a response that arrives after a later one', () => {
  const requests = new RequestSequence();
  const [earlierId, laterId] = [requests.issueRequestId(), requests.issueRequestId()];

  expect([laterId, earlierId].map(id => requests.acceptResponse(id))).toEqual([true, false]);
});

it('rejects only the requests issued before discardPendingRequests', () => {
  const requests = new RequestSequence();
  const earlierId = requests.issueRequestId();
  requests.discardPendingRequests();
  const laterId = requests.issueRequestId();

  expect([earlierId, laterId].map(id => requests.acceptResponse(id))).toEqual([false, true]);
});
