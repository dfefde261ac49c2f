import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { paths } from '../../../contract/api';

const routinePaths = new Set<string | undefined>([paths.entitlement, paths.health]);

/** One line for each request, with the route's pattern: no address, header, query or body. */
export class RequestLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { method, routeOptions } = request;
    const status = reply.statusCode;
    const level = status === 200 && routinePaths.has(routeOptions.url) ? 'debug' : 'info';
    const ms = Math.round(reply.elapsedTime);
    request.log[level]({ method, route: routeOptions.url, status, ms }, 'request');
  }
}
