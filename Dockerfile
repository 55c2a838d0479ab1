FROM node:22-bookworm-slim AS build
WORKDIR /earmark
COPY . .
RUN npm ci --workspace apps/server --include-workspace-root --ignore-scripts \
  && npm run build --workspace apps/server \
  && npm ci --workspace apps/server --omit dev --ignore-scripts \
  && rm -r apps/server/src apps/server/build.ts

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4700 DATA_DIR=/data MODELS_DIR=/models
RUN install --directory --owner node --group node /data /models
COPY --from=build /earmark/node_modules /earmark/node_modules
COPY --from=build /earmark/apps/server /earmark/apps/server
WORKDIR /earmark/apps/server
USER node
EXPOSE 4700
CMD ["node", "--enable-source-maps", "dist/main.js"]
