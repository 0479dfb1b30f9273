import CardList, { Spaced } from '../components/common/CardList';
import ChoiceBox from '../components/common/ChoiceBox';
import Panel from '../components/common/Panel';
import ReadStatus from '../components/common/ReadStatus';
import ScreenFrame from '../components/common/ScreenFrame';
import TitleBar from '../components/common/TitleBar';
import Words from '../components/common/Words';
import ChangesPanel from '../components/templates/ChangesPanel';
import QuestionOutline from '../components/templates/QuestionOutline';
import { useTemplateVersion } from '../hooks/useTemplateVersion';

const versionsUpTo = (newest) =>
  Array.from({ length: newest }, (_, age) => ({
    value: newest - age,
    label: `Version ${newest - age}${age === 0 ? ' (newest)' : ''}`,
  }));

const renderQuestion = ({ item, index }) => (
  <Panel>
    <QuestionOutline question={item} number={index + 1} />
    {item.type === 'choice' && <Words>{item.options.map((option) => `• ${option}`).join('\n')}</Words>}
  </Panel>
);

export default function TemplateVersionScreen() {
  const { read, number, newest, changes, choose } = useTemplateVersion();
  return (
    <ScreenFrame
      header={
        <>
          <TitleBar
            title={read.data?.name ?? 'Template'}
            subtitle={read.data && `Version ${number}, as it was saved`}
          />
          {newest > 1 && (
            <ChoiceBox label="Version" options={versionsUpTo(newest)} value={number} onChange={choose} />
          )}
        </>
      }
    >
      <CardList
        key={number}
        data={read.data?.questions ?? []}
        renderItem={renderQuestion}
        above={
          <Spaced>
            <ReadStatus read={read} />
            {changes && <ChangesPanel version={number} changes={changes} />}
          </Spaced>
        }
      />
    </ScreenFrame>
  );
}
