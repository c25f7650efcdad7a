export function WidgetsRow() {
  return null;
}
