# From the root of a checkout: docker build --file deploy/Dockerfile --tag iep-tracker .

FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
  && npm install --global --prefix /opt/iep-tracker --ignore-scripts /tmp/iep-tracker-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/iep-tracker /opt/iep-tracker
ENV PATH=/opt/iep-tracker/bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
RUN install --directory --owner 1000 --group 1000 --mode 700 /data
# The image's `node` user, by number so that an orchestrator can tell that it is not root.
USER 1000:1000
WORKDIR /data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --interval=15s --timeout=5s --start-period=2m \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["iep-tracker"]
CMD ["serve"]
