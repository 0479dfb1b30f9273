import { LIMITS, textProblem } from './limits.js';
import { problemsIn } from './problems.js';

export const tidyItem = ({ code, description, unit = '', active = true }) => ({
  code: code.trim(),
  description: description.trim(),
  unit: unit.trim() || 'each',
  active,
});

export const itemProblems = ({ code, description, unit }) =>
  problemsIn({
    code: textProblem(code, LIMITS.code),
    description: textProblem(description),
    unit: unit?.trim() && textProblem(unit),
  });

export const tidyLocation = ({ code, zone, active = true }) => ({
  code: code.trim(),
  zone: zone.trim(),
  active,
});

export const locationProblems = ({ code, zone }) =>
  problemsIn({ code: textProblem(code, LIMITS.code), zone: textProblem(zone) });
