import { LogController } from 'fastify';
import { LRUCache } from 'lru-cache';

const TENANT_PATH = /^\/t\/([a-z0-9-]{1,40})(?:[/?]|$)/;

// An error's other fields can hold a query's values or a provider's answer.
const describeError = ({ name, code, message, stack }) => ({
  type: name,
  code,
  message,
  stack,
});

/** Fastify options: a request's lines name its tenant, and never its address. */
export const loggingOptions = pinoOptions => {
  const loggers = new LRUCache({
    max: 10_000,
    memoMethod: (tenant, stale, { context: logger }) =>
      logger.child({ tenant }),
  });
  return {
    logger: { ...pinoOptions, serializers: { err: describeError } },
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory(logger, bindings, options, request) {
      const tenant = TENANT_PATH.exec(request.url)?.[1];
      return tenant ? loggers.memo(tenant, { context: logger }) : logger;
    },
  };
};
