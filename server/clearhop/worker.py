"""Entry point of the Celery worker: `celery --app clearhop.worker worker`."""

from clearhop import create_app

celery = create_app().extensions["celery"]
