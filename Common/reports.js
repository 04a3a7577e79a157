export const REPORT_REASONS = ['harassment', 'sexual', 'violence', 'child_safety', 'spam', 'other'];
