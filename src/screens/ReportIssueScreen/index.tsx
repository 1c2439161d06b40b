export function ReportIssueScreen() {
  return null;
}
