# The crew server. docs/operations.md says how to run it.
FROM node:22-bookworm-slim AS manifests
WORKDIR /crews
COPY package.json package-lock.json .npmrc ./
COPY core/package.json core/
COPY contract/package.json contract/
COPY server/package.json server/

FROM manifests AS build
RUN npm ci --workspace server --ignore-scripts
COPY tsconfig.base.json ./
COPY core core
COPY contract contract
COPY server server
RUN npm run build --workspace server

FROM manifests
RUN npm ci --workspace server --omit dev --ignore-scripts && npm cache clean --force
RUN install -d -o node -g node /photos
COPY --from=build /crews/server/dist server/dist
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 PHOTO_FOLDER=/photos
USER node
VOLUME /photos
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health/live`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "server/dist/main.js"]
