# This image has never been built or run.
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:24-slim
COPY --from=build /tmp/kesedar-*.tgz /tmp/kesedar.tgz
RUN npm install --global /tmp/kesedar.tgz && install -d -o node /data
USER node
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
VOLUME /data
EXPOSE 4100
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4100/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["kesedar"]
