import {AxiosError} from 'axios';
import {v7 as createId} from 'uuid';
import {createMemoryAccount} from './createMemoryAccount';

export const MEMORY_SERVER_CODE = '123456';
const MAX_FAILURE_COUNT = 5;
const LOCK_HEADERS = {'retry-after': '600'};

export function buildErrorResponse(status, code, headers = {}) {
  return {status, headers, data: {code, message: code}};
}

/** Ends a request as an axios adapter does. */
export function settleRequest(config, {status = 200, headers = {}, data = ''}) {
  const isRaw = typeof data === 'string' || Buffer.isBuffer(data);
  const rawBody = isRaw ? data : JSON.stringify(data);
  const body =
    config.responseType === 'arraybuffer' ? Buffer.from(rawBody) : rawBody;
  const response = {config, status, headers, data: body};
  if (status >= 300) {
    throw new AxiosError(`Status ${status}`, undefined, config, null, response);
  }
  return response;
}

function handlePhotoRequest(photos, {method, url, data}) {
  if (method === 'put') {
    photos.set(url, Buffer.from(data));
    return {status: 204};
  }
  return photos.has(url)
    ? {data: photos.get(url)}
    : buildErrorResponse(404, 'not_found');
}

function waitForDelay(delayMs, {timeout, signal}) {
  return new Promise((resolve, reject) => {
    const fail = () => reject(new AxiosError('Timeout or abort'));
    const timer = setTimeout(
      delayMs > timeout ? fail : resolve,
      Math.min(delayMs, timeout),
    );
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      fail();
    });
  });
}

/**
 * The API in memory, as an axios adapter, without validation or sockets. Every sign-in
 * code is MEMORY_SERVER_CODE. Set `failure` to an error response, or `delayMs`, to switch a fault on.
 */
export function createMemoryServer({pageSize = 500} = {}) {
  const accountsByEmail = new Map();
  const accountsByToken = new Map();
  const failureCounts = new Map();

  function verifyCode({email, code}) {
    const failureCount = failureCounts.get(email) ?? 0;
    if (failureCount === MAX_FAILURE_COUNT) {
      return buildErrorResponse(429, 'code_locked', LOCK_HEADERS);
    }
    if (code !== MEMORY_SERVER_CODE) {
      failureCounts.set(email, failureCount + 1);
      const isLocked = failureCount + 1 === MAX_FAILURE_COUNT;
      return buildErrorResponse(
        401,
        'invalid_code',
        isLocked ? LOCK_HEADERS : {},
      );
    }
    if (!accountsByEmail.has(email)) {
      accountsByEmail.set(email, {
        ...createMemoryAccount(),
        email,
        userId: createId(),
        photos: new Map(),
      });
    }
    const account = accountsByEmail.get(email);
    const token = createId();
    accountsByToken.set(token, account);
    return {
      data: {userId: account.userId, token, currency: account.getCurrency()},
    };
  }

  function handleRequest(config) {
    const {url, data, params, headers} = config;
    const body = typeof data === 'string' ? JSON.parse(data) : null;
    if (url === '/auth/code') {
      return {status: 204};
    }
    if (url === '/auth/verify') {
      return verifyCode(body);
    }
    const token = headers.Authorization.replace('Bearer ', '');
    const account = accountsByToken.get(token);
    if (!account || accountsByEmail.get(account.email) !== account) {
      return buildErrorResponse(401, 'unauthorized');
    }
    if (url.startsWith('/photos/')) {
      return handlePhotoRequest(account.photos, config);
    }
    switch (url) {
      case '/sync/push':
        return account.acceptsCurrency(body.user)
          ? {data: account.push(body)}
          : buildErrorResponse(409, 'currency_mismatch');
      case '/sync/pull':
        return {data: account.pull(params.since, pageSize)};
      case '/auth/session':
        accountsByToken.delete(token);
        return {status: 204};
      case '/account':
        accountsByEmail.delete(account.email);
        return {status: 204};
      default:
        return buildErrorResponse(404, 'not_found');
    }
  }

  const server = {
    baseUrl: 'http://memory.invalid',
    failure: null,
    delayMs: 0,
    async adapter(config) {
      if (server.delayMs > 0) {
        await waitForDelay(server.delayMs, config);
      }
      return settleRequest(config, server.failure ?? handleRequest(config));
    },
    readCode: async () => MEMORY_SERVER_CODE,
    purge: async () => accountsByEmail.forEach(account => account.purge()),
    revokeTokens: () => accountsByToken.clear(),
    countTokens: () => accountsByToken.size,
  };
  return server;
}
