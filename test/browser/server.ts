/** Arranges and inspects data through the real API. */
import { randomUUID } from 'node:crypto';

import type {
  SessionRead,
  TaskCreate,
  TaskRead,
} from '../../src/api/generated';
import { API_URL, MOCKS_URL } from './addresses';

export interface Credentials {
  email: string;
  password: string;
}

export interface Person extends Credentials {
  id: string;
  orgId: string;
  /** The pair with this person's manager. */
  pairId: string | null;
}

export async function requestJson<Response>(
  method: string,
  url: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Response> {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Connection: 'close',
      ...headers,
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Response);
}

interface OrganizationOptions {
  name?: string;
  /** The same person name and domain mean the same user in another organization. */
  emailDomain?: string;
  admins?: string[];
  allowedSignIn?: string[];
}

export function createEmailDomain(): string {
  return `${randomUUID().slice(0, 8)}.example`;
}

/** Managers precede their reports in `managerByName`. */
export function createOrganization<Name extends string>(
  managerByName: Record<Name, NoInfer<Name> | null>,
  options: OrganizationOptions = {},
): Promise<Record<Name, Person>> {
  const body = {
    name: 'Acme',
    emailDomain: createEmailDomain(),
    managerByName,
    ...options,
  };
  return requestJson('POST', `${MOCKS_URL}/fixtures/organizations`, body);
}

const tokensByEmail = new Map<string, string>();

export async function callApi<Response>(
  person: Person,
  method: string,
  path: string,
  body?: unknown,
): Promise<Response> {
  const { email, password, orgId } = person;
  if (!tokensByEmail.has(email)) {
    const session = await requestJson<SessionRead>(
      'POST',
      `${API_URL}/auth/login`,
      { email, password },
    );
    tokensByEmail.set(email, session.token);
  }
  const headers = {
    Authorization: `Bearer ${tokensByEmail.get(email)}`,
    'X-Org-Id': orgId,
  };
  return requestJson(method, API_URL + path, body, headers);
}

/** Returns a date relative to today in the organizations' timezone. */
export function getDate(daysFromToday: number): string {
  const instant = new Date(Date.now() + daysFromToday * 86_400_000);
  return instant.toLocaleDateString('sv-SE', { timeZone: 'Europe/Oslo' });
}

export function createTask(
  creator: Person,
  fields: Partial<TaskCreate>,
): Promise<TaskRead> {
  const body: TaskCreate = {
    title: 'Count the stock',
    ownerId: creator.id,
    dueDate: getDate(3),
    ...fields,
  };
  return callApi(creator, 'POST', '/tasks', body);
}

export function getTask(reader: Person, taskId: string): Promise<TaskRead> {
  return callApi(reader, 'GET', `/tasks/${taskId}`);
}
