export { getRecordHref } from './getRecordHref';
export { MissingRecordScreen } from './MissingRecordScreen';
export { RecordDetail } from './RecordDetail';
export { RecordEditor, type RecordFormProps } from './RecordEditor';
export { useDeleteWithUndo } from './useDeleteWithUndo';
