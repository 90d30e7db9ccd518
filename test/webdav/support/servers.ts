import { spawn } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { findFreePort } from "../../support/findFreePort";

export const ASCII_ACCOUNT = { username: "writer", password: "correct horse" };
export const UNICODE_ACCOUNT = { username: "作者", password: "pä:ß密Í$" };

/** Apache and nginx refuse a larger request body under `/limited/`. rclone has no such setting. */
export const BODY_LIMIT_BYTES = 100_000;

const START_POLL_INTERVAL_MS = 50;
const APACHE_MODULES =
  "mpm_event authn_core authn_file authz_core authz_user auth_basic dav dav_fs";

export type ServerName = keyof typeof SERVER_COMMANDS;

export interface WebDavServer {
  port: number;
  /** Creates an empty collection under `parentPath`. Returns its URL path and its directory. */
  createCollection(parentPath?: string): { urlPath: string; directory: string };
  stop(): Promise<void>;
}

interface ServerSettings {
  port: number;
  rootDirectory: string;
  dataDirectory: string;
  passwordFile: string;
}

function writeConfiguration(rootDirectory: string, content: string): string {
  const filePath = path.join(rootDirectory, "server.conf");
  fs.writeFileSync(filePath, content);
  return filePath;
}

function getApacheCommand({ port, rootDirectory, dataDirectory, passwordFile }: ServerSettings) {
  const loadDirectives = APACHE_MODULES.split(" ").map(
    (name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`,
  );
  // Apache ignores User and Group unless it starts as root.
  const configuration = `
    ${loadDirectives.join("\n")}
    ServerName 127.0.0.1
    Listen 127.0.0.1:${port}
    User #65534
    Group #65534
    PidFile ${rootDirectory}/server.pid
    DefaultRuntimeDir ${rootDirectory}
    ErrorLog ${rootDirectory}/error.log
    DavLockDB ${rootDirectory}/locks
    DocumentRoot ${dataDirectory}
    <Directory ${dataDirectory}>
      Dav On
      AuthType Basic
      AuthName test
      AuthUserFile ${passwordFile}
      Require valid-user
    </Directory>
    <Location /limited/>
      LimitRequestBody ${BODY_LIMIT_BYTES}
    </Location>`;
  const configurationFile = writeConfiguration(rootDirectory, configuration);
  return ["apache2", "-d", rootDirectory, "-f", configurationFile, "-DFOREGROUND"];
}

function getNginxCommand({ port, rootDirectory, dataDirectory, passwordFile }: ServerSettings) {
  const temporaryPaths = ["client_body", "proxy", "fastcgi", "uwsgi", "scgi"].map(
    (name) => `${name}_temp_path ${rootDirectory}/${name};`,
  );
  const configuration = `
    load_module /usr/lib/nginx/modules/ngx_http_dav_ext_module.so;
    daemon off;
    pid ${rootDirectory}/server.pid;
    events {}
    http {
      access_log off;
      ${temporaryPaths.join("\n")}
      server {
        listen 127.0.0.1:${port};
        root ${dataDirectory};
        auth_basic test;
        auth_basic_user_file ${passwordFile};
        dav_methods PUT DELETE MKCOL MOVE;
        dav_ext_methods PROPFIND OPTIONS;
        dav_access user:rw group:rw all:rw;
        client_max_body_size 70m;
        location /limited/ { client_max_body_size ${BODY_LIMIT_BYTES}; }
      }
    }`;
  const configurationFile = writeConfiguration(rootDirectory, configuration);
  return ["nginx", "-e", `${rootDirectory}/error.log`, "-c", configurationFile];
}

function getRcloneCommand({ port, rootDirectory, dataDirectory, passwordFile }: ServerSettings) {
  return [
    ...["rclone", "serve", "webdav", dataDirectory],
    `--addr=127.0.0.1:${port}`,
    `--htpasswd=${passwordFile}`,
    `--config=${writeConfiguration(rootDirectory, "")}`,
    `--cache-dir=${rootDirectory}/cache`,
    `--log-file=${rootDirectory}/error.log`,
    // Tests create collections on disk, which a cached listing would not show.
    "--dir-cache-time=0s",
  ];
}

const SERVER_COMMANDS = {
  Apache: getApacheCommand,
  nginx: getNginxCommand,
  rclone: getRcloneCommand,
};

function isListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = net.connect(port, "127.0.0.1", () => socket.end(() => resolve(true)));
    socket.on("error", () => resolve(false));
  });
}

/** Under root, the workers of Apache and nginx run as another user. */
function createSharedDirectory(prefix: string): string {
  const directory = fs.mkdtempSync(prefix);
  fs.chmodSync(directory, 0o777);
  return directory;
}

function writePasswordFile(rootDirectory: string): string {
  const lines = [ASCII_ACCOUNT, UNICODE_ACCOUNT].map(
    ({ username, password }) =>
      `${username}:{SHA}${createHash("sha1").update(password).digest("base64")}\n`,
  );
  const filePath = path.join(rootDirectory, "htpasswd");
  fs.writeFileSync(filePath, lines.join(""));
  fs.chmodSync(filePath, 0o644);
  return filePath;
}

/** Starts the named server on a free port of 127.0.0.1, with its files in a temporary directory. */
export async function startWebDavServer(name: ServerName): Promise<WebDavServer> {
  const rootDirectory = createSharedDirectory(path.join(os.tmpdir(), "dear-later-webdav-"));
  const dataDirectory = createSharedDirectory(path.join(rootDirectory, "data-"));
  fs.renameSync(createSharedDirectory(`${dataDirectory}/new-`), `${dataDirectory}/limited`);
  const port = await findFreePort();
  const passwordFile = writePasswordFile(rootDirectory);
  const settings = { port, rootDirectory, dataDirectory, passwordFile };

  const [command = "", ...parameters] = SERVER_COMMANDS[name](settings);
  const child = spawn(command, parameters, {
    // An ordinary user's PATH has no sbin directory.
    env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: ["ignore", "ignore", "inherit"],
    // Apache signals its whole process group when it stops.
    detached: true,
  });
  const killChild = () => child.kill();
  process.once("exit", killChild);
  await once(child, "spawn");
  const exited = once(child, "exit");

  while (!(await isListening(port))) {
    if (child.exitCode !== null) {
      throw new Error(`${command} exited with code ${child.exitCode}; see ${rootDirectory}`);
    }
    await sleep(START_POLL_INTERVAL_MS);
  }

  return {
    port,
    createCollection(parentPath = "") {
      const directory = createSharedDirectory(
        path.join(dataDirectory, parentPath, "me@home 日记-"),
      );
      return { urlPath: `/${path.relative(dataDirectory, directory)}`, directory };
    },
    async stop() {
      process.off("exit", killChild);
      killChild();
      await exited;
      fs.rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
