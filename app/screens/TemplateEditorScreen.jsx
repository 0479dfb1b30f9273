import { Provider } from 'react-redux';
import NothingHere from '../components/common/NothingHere';
import ReadStatus from '../components/common/ReadStatus';
import ScreenFrame from '../components/common/ScreenFrame';
import ScrollBody from '../components/common/ScrollBody';
import TitleBar from '../components/common/TitleBar';
import TemplateEditor from '../components/templates/TemplateEditor';
import { useOpenTemplate } from '../hooks/useOpenTemplate';
import { FormContext } from '../hooks/useTemplateForm';

function OpenTemplate({ params }) {
  const { store, read } = useOpenTemplate(params);
  if (store) {
    return (
      <Provider context={FormContext} store={store}>
        <TemplateEditor />
      </Provider>
    );
  }
  return (
    <ScreenFrame header={<TitleBar title="Edit template" />}>
      <ScrollBody>
        <ReadStatus read={read} />
        {read.data && (
          <NothingHere
            icon="document-text-outline"
            title="No such template"
            advice="Go back, and choose one from the list."
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

export default function TemplateEditorScreen({ route: { params } }) {
  return <OpenTemplate key={params.id} params={params} />;
}
