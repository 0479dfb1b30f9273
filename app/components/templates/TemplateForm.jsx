import { useTemplateName } from '../../hooks/useTemplateForm';
import { newsInWords } from '../../utils/templateWording';
import { Spaced } from '../common/CardList';
import NothingHere from '../common/NothingHere';
import Notice from '../common/Notice';
import Panel from '../common/Panel';
import TextField from '../common/TextField';
import ChangesPanel from './ChangesPanel';
import EditedQuestion from './EditedQuestion';
import QuestionList from './QuestionList';

const NO_QUESTIONS = { icon: 'list-outline', title: 'No questions yet', advice: 'Start with Add question.' };
const NO_MATCHES = {
  icon: 'search-outline',
  title: 'No matches',
  advice: "Try a question's number, or one word of it.",
};

const itself = (id) => id;
const renderQuestion = ({ item: id }) => <EditedQuestion key={id} id={id} />;

function NameCard() {
  return (
    <Panel>
      <TextField label="Template name" {...useTemplateName()} />
    </Panel>
  );
}

export default function TemplateForm({ editor }) {
  const { news, sought, countProblem } = editor;
  return (
    <QuestionList
      editor={editor}
      data={editor.ids}
      keyExtractor={itself}
      renderItem={renderQuestion}
      above={
        sought ? null : (
          <Spaced>
            {news && <Notice {...newsInWords(news)} />}
            {news?.changes && <ChangesPanel version={news.version} changes={news.changes} />}
            <NameCard />
            {countProblem && <Notice tone="danger" title={countProblem} />}
          </Spaced>
        )
      }
      ListEmptyComponent={<NothingHere {...(sought ? NO_MATCHES : NO_QUESTIONS)} />}
    />
  );
}
