import { CallFailure } from '../../services/api/failure';

/** A network on which nothing moves until the schedule says so. `onHandled` hears of each call that arrives. */
export function createNetwork(site, { onSent, onHandled }) {
  const requests = [];
  const replies = [];
  const ghosts = [];

  function arrive(call) {
    let outcome;
    try {
      const value = site.answer(call.token, call.name, call.args);
      outcome = () => call.resolve(value);
    } catch (failure) {
      if (!(failure instanceof CallFailure)) throw failure;
      outcome = () => call.reject(failure);
    }
    onHandled(call);
    return outcome;
  }

  const timeOut = (call) => call.reject(CallFailure.silence());
  const taking = (queue, act) => (pick) => queue.length > 0 && act(queue.splice(pick % queue.length, 1)[0]);

  const network = {
    connectFor:
      (handheld) =>
      ({ token }) =>
        site.callsThrough(
          (name, args) =>
            new Promise((resolve, reject) => {
              const call = { handheld, token, name, args, resolve, reject };
              if (name === 'login') return arrive(call)();
              onSent(call);
              requests.push(call);
            }),
        ),

    deliver: taking(requests, (call) => arrive(call)()),
    loseRequest: taking(requests, timeOut),
    loseReply: taking(requests, (call) => arrive(call) && timeOut(call)),
    holdReply: taking(requests, (call) => replies.push(arrive(call))),
    releaseReply: taking(replies, (reply) => reply()),
    /** The caller gives up, but the request is still on its way. */
    strand: taking(requests, (call) => ghosts.push(call) && timeOut(call)),
    duplicate: taking(requests, (call) => ghosts.push(call) && arrive(call)()),
    haunt: taking(ghosts, arrive),

    isQuiet: () => requests.length + replies.length === 0,
    deliverAll() {
      while (requests.length > 0) network.deliver(0);
    },
    clear() {
      while (ghosts.length > 0) network.haunt(0);
      while (replies.length > 0) network.releaseReply(0);
      network.deliverAll();
    },
  };
  return network;
}
