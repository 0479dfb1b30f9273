export { default as MasterEditor } from './MasterEditorScreen';
export { default as Masters } from './MastersScreen';
