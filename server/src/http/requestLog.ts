import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { paths } from '../../../contract/api';

const routinePaths = [paths.entitlement, paths.health];

/** One line for each request, with the route's pattern: no address, header, query or body. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const status = reply.statusCode;
    const isRoutine = status === 200 && routinePaths.some((path) => request.url.startsWith(path));
    if (isRoutine && request.log.level !== 'debug') return;
    const { method, routeOptions } = request;
    const ms = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status, ms }, 'request');
  }
}
