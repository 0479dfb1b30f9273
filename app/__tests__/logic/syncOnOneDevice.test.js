import { NO_TIME_LIMIT, SCHEDULE_COUNT, trySchedules } from '../../test-utils/simulation/schedules';
import { playSchedule } from '../../test-utils/simulation/world';

test(
  `sync keeps its promise on one device through ${SCHEDULE_COUNT} random schedules of edits and faults`,
  () => trySchedules((schedule) => playSchedule(1, schedule), SCHEDULE_COUNT),
  NO_TIME_LIMIT,
);
