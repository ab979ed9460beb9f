from clearhop.guards import create_guard
from clearhop.status.services import require_cloud_enabled

cloud_required = create_guard(require_cloud_enabled)
