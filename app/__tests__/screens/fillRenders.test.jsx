import CardList from '../../components/common/CardList';
import ScreenFrame from '../../components/common/ScreenFrame';
import FillHeader from '../../components/checklists/FillHeader';
import QuestionCard from '../../components/checklists/QuestionCard';
import { startChecklist } from '../../test-utils/checklistSteps';
import { pass, type } from '../../test-utils/renderApp';
import { sampleSite } from '../../test-utils/samples';

function mockCounting(path) {
  const real = jest.requireActual(path);
  return { ...real, __esModule: true, default: jest.fn(real.default) };
}
jest.mock('../../components/common/CardList', () => mockCounting('../../components/common/CardList'));
jest.mock('../../components/common/ScreenFrame', () => mockCounting('../../components/common/ScreenFrame'));
jest.mock('../../components/checklists/FillHeader', () =>
  mockCounting('../../components/checklists/FillHeader'),
);
jest.mock('../../components/checklists/QuestionCard', () =>
  mockCounting('../../components/checklists/QuestionCard'),
);

const questionsDrawn = () => QuestionCard.mock.calls.map(([{ question }]) => question.id);

test('of 200 questions few are drawn, and an answer redraws only its own and the progress', async () => {
  const questions = Array.from({ length: 200 }, (_, index) => ({
    id: `q${index}`,
    text: `Bay ${index}`,
    type: 'text',
  }));
  await startChecklist(sampleSite(questions));
  await pass(2000);
  expect(new Set(questionsDrawn()).size).toBeLessThan(40);

  jest.clearAllMocks();
  await type('Bay 2', 'Clear');
  expect(FillHeader).toHaveBeenCalledTimes(1);
  await pass(2000);
  expect(questionsDrawn()).toEqual(['q2']);
  expect(CardList).not.toHaveBeenCalled();
  expect(ScreenFrame).not.toHaveBeenCalled();
});
