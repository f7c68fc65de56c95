from deckhand.body_limit import MAX_BODY_BYTES


async def test_oversized_body_is_refused_with_413(client):
    body = {"email": "a@example.com", "password": "x" * MAX_BODY_BYTES}

    response = await client.post("/auth/login", json=body)

    assert response.status_code == 413
    assert set(response.json()) == {"code", "message"}


async def test_unknown_path_gives_code_and_message(client):
    response = await client.get("/no-such-route")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_invalid_field_is_named(client):
    response = await client.post("/auth/login", json={"email": "a@example.com"})

    assert response.json()["message"].startswith("body.password:")


async def test_oversized_chunked_body_is_refused_with_413(client):
    async def generate_chunks():
        yield b" " * (MAX_BODY_BYTES + 1)

    response = await client.post("/auth/login", content=generate_chunks())

    assert response.status_code == 413
