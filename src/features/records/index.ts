export { getRecordHref } from './getRecordHref';
export { MissingRecordScreen } from './MissingRecordScreen';
export { RecordEditor, type RecordFormProps } from './RecordEditor';
export { useDeleteWithUndo } from './useDeleteWithUndo';
