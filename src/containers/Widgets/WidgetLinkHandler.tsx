export function WidgetLinkHandler() {
  return null;
}
