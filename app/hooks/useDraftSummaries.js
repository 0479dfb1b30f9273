import { createSelector } from '@reduxjs/toolkit';
import { selectActiveTemplates, selectDrafts, selectVersions, versionKey } from '../redux/workSlice';
import { summariseDraft } from '../utils/checklistWording';
import { useVisibleSelector } from './useWorkspace';

const selectSummaries = createSelector(
  [selectDrafts, selectVersions, selectActiveTemplates],
  (drafts, versions, active) =>
    drafts.map((draft) => {
      const newest = active?.find((template) => template.id === draft.templateId);
      return summariseDraft(draft, versions[versionKey(draft)], newest);
    }),
);

/** The user's drafts on this device, sent or not, the latest edited first. */
export const useDraftSummaries = () => useVisibleSelector(selectSummaries);
