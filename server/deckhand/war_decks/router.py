from fastapi import APIRouter

router = APIRouter(tags=["war_decks"])
