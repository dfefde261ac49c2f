# From the repository's root: docker build -f server/Dockerfile -t handover-server .
FROM node:22-bookworm AS build
WORKDIR /app/server
COPY server/package.json server/package-lock.json server/install.mjs ./
RUN npm ci --omit=dev
COPY contract /app/contract
COPY server/build.mjs ./
COPY server/src src
RUN node build.mjs

FROM node:22-bookworm-slim
WORKDIR /app
COPY --from=build /app/server/node_modules node_modules
COPY --from=build /app/server/dist dist
RUN install -d -o node data
USER node
ENV HOST=0.0.0.0 PORT=8787
EXPOSE 8787
VOLUME /app/data
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "dist/main.cjs"]
