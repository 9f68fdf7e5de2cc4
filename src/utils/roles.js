export const ROLE_LABELS = { owner: 'Owner', approver: 'Approver', viewer: 'Viewer' };
