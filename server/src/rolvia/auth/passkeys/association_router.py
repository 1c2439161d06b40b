"""The files that iOS and Android fetch before they let the app use this domain's passkeys."""

from typing import Any

from fastapi import APIRouter

from rolvia.auth.passkeys.relying_party import parse_android_fingerprints
from rolvia.services import RequestContext

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
def get_apple_app_site_association(context: RequestContext) -> dict[str, Any]:
    app_id = context.settings.ios_app_id
    return {"webcredentials": {"apps": [app_id] if app_id else []}}


@router.get("/assetlinks.json")
def get_android_asset_links(context: RequestContext) -> list[dict[str, Any]]:
    fingerprints = parse_android_fingerprints(context.settings)
    if not fingerprints:
        return []
    statement = {
        "relation": [
            "delegate_permission/common.get_login_creds",
            "delegate_permission/common.handle_all_urls",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": context.settings.android_package_name,
            "sha256_cert_fingerprints": [value.hex(":").upper() for value in fingerprints],
        },
    }
    return [statement]
