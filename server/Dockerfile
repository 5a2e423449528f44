# Build from the repository's root: docker build -f server/Dockerfile .

FROM node:20-bookworm-slim AS workstation
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
RUN npm ci
COPY . .
RUN EXPO_NO_TELEMETRY=1 npm run build:workstation

FROM python:3.11-slim-bookworm
WORKDIR /opt/viscope
COPY server/requirements.txt .
RUN pip install --no-cache-dir -r requirements.txt
COPY server/alembic.ini .
COPY server/migrations migrations
COPY server/src src
COPY --from=workstation /source/workstation/dist workstation
RUN useradd --system --uid 10001 viscope && install -d -o viscope /var/lib/viscope/media
USER viscope
ENV PYTHONPATH=/opt/viscope/src \
    PYTHONUNBUFFERED=1 \
    HOST=0.0.0.0 \
    WORKSTATION_DIRECTORY=/opt/viscope/workstation
EXPOSE 8000
HEALTHCHECK CMD ["python", "-c", "import urllib.request as r; r.urlopen('http://127.0.0.1:8000/health/ready')"]
ENTRYPOINT ["python", "-m", "viscope"]
CMD ["serve"]
