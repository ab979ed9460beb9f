"""Celery, which queues in Redis if `REDIS_URL` is set and otherwise in PostgreSQL."""

from typing import Any

from celery import Celery, Task
from flask import Config, Flask

from clearhop.database import ENGINE_OPTIONS, create_engine_url
from clearhop.redis_options import REDIS_TIMEOUT_OPTIONS


def create_broker_settings(config: Config) -> dict[str, Any]:
    if redis_url := config["REDIS_URL"]:
        # With ack emulation, a worker that holds a scheduled retry exits when Redis disconnects.
        # Its redelivery comes after an hour, by which time each of these tasks is obsolete.
        options = {**REDIS_TIMEOUT_OPTIONS, "ack_emulation": False}
        return {"broker_url": redis_url, "broker_transport_options": options}
    engine_url = create_engine_url(config["DATABASE_URL"]).render_as_string(hide_password=False)
    return {"broker_url": f"sqla+{engine_url}", "broker_transport_options": ENGINE_OPTIONS}


def init_task_queue(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        **create_broker_settings(app.config),
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # Tasks wait on the network, so threads suffice.
        worker_pool="threads",
        worker_concurrency=8,
        worker_enable_remote_control=False,
        # The schedule follows the wall clock, so beat needs no state file.
        beat_scheduler="celery.beat:Scheduler",
    )
    celery.set_default()
    app.extensions["celery"] = celery
