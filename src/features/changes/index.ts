export { ChangePreview } from './ChangePreview';
export { getParentKey } from './useParentName';
export { joinAttributes, useRecordDescription } from './useRecordDescription';
