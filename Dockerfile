FROM node:20-bookworm-slim AS build
WORKDIR /checkout
COPY . .
RUN npm ci && npm run build && npm run release -- /release

FROM node:20-bookworm-slim
WORKDIR /opt/stowshot
COPY --from=build /release .
RUN install -d -o node -g node /var/lib/stowshot
ENV NODE_ENV=production HOST=0.0.0.0 MEDIA_DIR=/var/lib/stowshot
ENV MALLOC_ARENA_MAX=2 UV_THREADPOOL_SIZE=16
USER node
VOLUME /var/lib/stowshot
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/health').then(reply => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "Server/dist/main.js"]
