FROM node:20-bookworm-slim AS manifests
WORKDIR /app
# Only the server's workspaces are copied, so npm installs nothing of the phone app.
COPY package.json package-lock.json .npmrc ./
COPY backend/package.json backend/
COPY packages/contract/package.json packages/contract/
COPY packages/curriculum/package.json packages/curriculum/
COPY packages/text/package.json packages/text/
COPY packages/vision/package.json packages/vision/

FROM manifests AS build
RUN npm ci
COPY tsconfig.base.json ./
COPY packages packages
COPY backend backend
RUN npm run build

FROM manifests AS server
# By default, glibc keeps the freed memory of each thread apart, which costs over 100 MB.
ENV NODE_ENV=production MODELS_DIR=/models MALLOC_ARENA_MAX=2
RUN npm ci --omit=dev && npm cache clean --force && install -d -o node /models
COPY scripts/run-command.js scripts/
COPY backend/drizzle backend/drizzle
COPY packages/curriculum/data packages/curriculum/data
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/packages/contract/dist packages/contract/dist
COPY --from=build /app/packages/curriculum/dist packages/curriculum/dist
COPY --from=build /app/packages/text/dist packages/text/dist
COPY --from=build /app/packages/vision/dist packages/vision/dist
USER node
EXPOSE 3000
HEALTHCHECK --start-period=60s CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--conditions=compiled", "backend/dist/main.js"]
