export { ChangePreview } from './ChangePreview';
export { getParentKey } from './useParentRecord';
export { joinAttributes, joinFacts, useRecordDescription } from './useRecordDescription';
