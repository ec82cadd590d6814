export const TEST_PASSWORD = 'gyeol-test-1234';

export interface TestLogin {
  userId: string;
  email: string;
  password: string;
  role: 'designer' | 'rep';
  description: string;
}

function createLogin(userId: string, role: TestLogin['role'], description: string): TestLogin {
  return { userId, email: `${userId}@example.com`, password: TEST_PASSWORD, role, description };
}

export const TEST_LOGINS: readonly TestLogin[] = [
  createLogin('designer', 'designer', 'Projects in every status, with proposals to compare'),
  createLogin('designer-busan', 'designer', 'A second studio, which has blocked rep@example.com'),
  createLogin('designer-empty', 'designer', 'No projects'),
  createLogin('rep', 'rep', 'Tile, stone and flooring; proposals in every state'),
  createLogin('rep-stone', 'rep', 'Stone and tile'),
  createLogin('rep-wood', 'rep', 'Flooring, wood and ceilings'),
  createLogin('rep-lighting', 'rep', 'Lighting and ceilings'),
  createLogin('rep-paint', 'rep', 'Paint and wallcovering'),
  createLogin('rep-bath', 'rep', 'Sanitaryware and tile'),
  createLogin('rep-no-points', 'rep', 'Tile and flooring; has spent every point'),
  createLogin('rep-blocked', 'rep', 'Blocked by designer@example.com'),
  createLogin('rep-empty', 'rep', 'No matching projects, proposals or ledger entries'),
];
