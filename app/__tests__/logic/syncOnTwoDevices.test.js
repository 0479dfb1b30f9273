import { NO_TIME_LIMIT, SCHEDULE_COUNT, trySchedules } from '../../test-utils/simulation/schedules';
import { playSchedule } from '../../test-utils/simulation/world';

test(
  `sync keeps its promise on two devices through ${SCHEDULE_COUNT} random schedules of edits and faults`,
  () => trySchedules((schedule) => playSchedule(2, schedule), SCHEDULE_COUNT),
  NO_TIME_LIMIT,
);
