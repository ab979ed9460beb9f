from sqlalchemy.orm import Mapped, mapped_column

from clearhop.database import Base


class FeatureFlag(Base):
    """Stored in the database, so that a change reaches every process without a restart."""

    __tablename__ = "feature_flags"

    name: Mapped[str] = mapped_column(primary_key=True)
    is_enabled: Mapped[bool]
