from typing import Any

from pydantic import BaseModel, ConfigDict, ValidationInfo, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault


class RequestSchema(BaseModel):
    """Unknown fields are ignored, so that a newer app works with an older server."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )

    @field_validator("*", mode="before")
    @classmethod
    def replace_null_with_default(cls, value: object, info: ValidationInfo) -> object:
        """Skips a default of None: the field's own type then decides whether it can be null."""
        if value is None and info.field_name:
            field = cls.model_fields[info.field_name]
            if not field.is_required() and field.default is not None:
                raise PydanticUseDefault
        return value


def _require_every_property(schema: dict[str, Any]) -> None:
    # A field with a default is still present in every response.
    schema["required"] = list(schema["properties"])


class ResponseSchema(BaseModel):
    """APIFlask serialises a returned subclass whole: never derive a private schema from a public one."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
        json_schema_extra=_require_every_property,
    )
