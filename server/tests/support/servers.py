"""The application with a fixed date and a chosen worker. As a script, it serves on an inherited socket."""

import socket
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from datetime import date

import httpx2
import psutil
import uvicorn

from app.clock import get_today
from app.main import create_app
from app.settings import Settings
from app.workers.pool import WorkerPool
from app.workers.process import SERVER_DIRECTORY

TODAY = date(2027, 5, 17)
STUB_WORKER = "tests.support.stub_worker"
REAL_WORKER = "app.workers"
TIMEOUT_SECONDS = 60


def create_test_app(settings, worker_module=STUB_WORKER, today=TODAY):
    app = create_app(settings)
    app.state.worker_pool = WorkerPool(settings, worker_module)
    app.dependency_overrides[get_today] = lambda: today
    return app


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)


def is_running(process):
    with suppress(psutil.NoSuchProcess):
        return process.status() != psutil.STATUS_ZOMBIE
    return False


def assert_processes_exit(processes):
    wait_until(lambda: not any(map(is_running, processes)))


@dataclass
class ServerProcess:
    process: psutil.Popen
    client: httpx2.Client

    def wait_for_hanging_worker(self):
        """Return the worker that is running the `hang` behaviour, and its child process."""
        wait_until(lambda: len(self.process.children(recursive=True)) == 2)
        [worker] = self.process.children()
        return [worker, *worker.children()]

    def stop_and_read_log(self):
        self.process.terminate()
        return self.process.communicate(timeout=TIMEOUT_SECONDS)[0]

    def kill_process_tree(self):
        if self.process.poll() is None:
            for process in [self.process, *self.process.children(recursive=True)]:
                with suppress(psutil.NoSuchProcess):
                    process.kill()


@contextmanager
def run_server_process(settings, install_id):
    """The socket already listens when the process starts, so early requests wait instead of failing."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = psutil.Popen(
            [sys.executable, "-m", __name__, str(listener.fileno()), settings.model_dump_json()],
            pass_fds=[listener.fileno()],
            cwd=SERVER_DIRECTORY,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
        )
    headers = {"X-Install-Id": str(install_id)}
    with process, httpx2.Client(base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        server = ServerProcess(process, client)
        try:
            yield server
        finally:
            server.kill_process_tree()


if __name__ == "__main__":
    config = uvicorn.Config(create_test_app(Settings.model_validate_json(sys.argv[2])), log_level="debug")
    uvicorn.Server(config).run(sockets=[socket.socket(fileno=int(sys.argv[1]))])
