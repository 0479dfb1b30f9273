import { nextDraftRequest, settleDraft } from '../../../rules/draftSync';

/** How the sync loop handles a checklist draft. `onEnded` hears of each run that is no longer a draft. */
export function draftKind({ api, onEnded }) {
  const calls = {
    create: ({ id, templateId, templateVersion }, work) =>
      api.createRun({ id, templateId, templateVersion, ...work }),
    save: ({ id }, work) => api.saveRun(id, work),
    review: ({ id }, named) => api.reviewRun(id, named),
    submit: ({ id }, named) => api.submitRun(id, named),
    discard: ({ id }, named) => api.discardRun(id, named),
    check: ({ id }) => api.getRun(id),
  };

  return {
    nextRequest: nextDraftRequest,
    send: async (draft, { type, ...body }) => ({ run: await calls[type](draft, body) }),
    settle(draft, reply) {
      if (reply.run && reply.run.status !== 'draft') onEnded(reply.run);
      return settleDraft(draft, reply);
    },
  };
}
