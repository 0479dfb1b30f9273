export { default as SubmittedFilter } from './SubmittedFilterScreen';
export { default as TemplateEditor } from './TemplateEditorScreen';
export { default as TemplateVersion } from './TemplateVersionScreen';
export { default as Templates } from './TemplatesScreen';
