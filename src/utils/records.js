export function pickFields(record, fields) {
  const pickedFields = {};
  for (const field of fields) {
    pickedFields[field] = record[field];
  }
  return pickedFields;
}
