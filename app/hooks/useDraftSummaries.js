import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { selectActiveTemplates, selectDrafts, selectVersions, versionKey } from '../redux/workSlice';
import { summariseDraft } from '../utils/checklistWording';
import { useVisibleSelector } from './useWorkspace';

// An unchanged draft keeps its summary, so that its card is not drawn again. The date is part of the key,
// since "07:02" becomes "yesterday, 07:02".
const summarise = weakMapMemoize(summariseDraft);

const selectSummaries = createSelector(
  [selectDrafts, selectVersions, selectActiveTemplates],
  (drafts, versions, active) =>
    drafts.map((draft) => {
      const newest = active?.find((template) => template.id === draft.templateId);
      return summarise(draft, versions[versionKey(draft)], newest, new Date().toDateString());
    }),
);

const lookAlike = (left, right) =>
  left.length === right.length && left.every((summary, index) => shallowEqual(summary, right[index]));

/** The user's drafts on this device, sent or not, the latest edited first. */
export const useDraftSummaries = () => useVisibleSelector(selectSummaries, lookAlike);
