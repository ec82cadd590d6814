import type { Role } from '@/domain/catalog';

import { PROFILES, type UserId } from './data/profiles';

export const TEST_PASSWORD = 'gyeol-test-1234';

export interface TestLogin {
  userId: UserId;
  email: string;
  password: string;
  role: Role;
  description: string;
}

export function getTestEmail(userId: string): string {
  return `${userId}@example.com`;
}

function createTestLogin(userId: UserId, description: string): TestLogin {
  return {
    userId,
    email: getTestEmail(userId),
    password: TEST_PASSWORD,
    role: PROFILES[userId].role,
    description,
  };
}

export const TEST_LOGINS: readonly TestLogin[] = [
  createTestLogin('designer', 'Projects in every status, with proposals to compare'),
  createTestLogin('designer-busan', 'A second studio, which has blocked rep@example.com'),
  createTestLogin('designer-empty', 'No projects'),
  createTestLogin('rep', 'Tile, stone and flooring; proposals in every state'),
  createTestLogin('rep-stone', 'Stone and tile'),
  createTestLogin('rep-wood', 'Flooring, wood and ceilings'),
  createTestLogin('rep-lighting', 'Lighting and ceilings'),
  createTestLogin('rep-paint', 'Paint and wallcovering'),
  createTestLogin('rep-bath', 'Sanitaryware and tile'),
  createTestLogin('rep-no-points', 'Tile and flooring; has spent every point'),
  createTestLogin('rep-blocked', 'Blocked by designer@example.com'),
  createTestLogin('rep-empty', 'No matching projects, proposals or ledger entries'),
];
