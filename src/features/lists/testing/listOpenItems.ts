export function listOpenItems(phone) {
  return phone.listRecords('item').filter((item) => item.status === 'open');
}
