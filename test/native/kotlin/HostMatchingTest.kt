package com.claspvault.extensions.core

fun testHostMatching(fixtures: Fixtures) {
    val cases = fixtures.readJson("autofill-cases.json").asJsonArray.map { it.asJsonObject }

    test("the snapshot has a login for each domain case") {
        assertEquals(cases.map { it["id"].asString }.toSet(), fixtures.logins.map { it.id }.toSet())
    }

    for (case in cases) {
        val id = case["id"].asString
        test(id) {
            val matchingLogins = findLoginsForHost(fixtures.logins, case["requestingHost"].asString)
            assertEquals(case["matches"].asBoolean, matchingLogins.any { it.id == id })
        }
    }

    val expectedHosts =
        mapOf(
            " WWW.Example.COM. " to "www.example.com",
            "[2001:DB8::1]" to "2001:db8::1",
            "Bücher.example" to "xn--bcher-kva.example",
            "faß.de" to null,
            "ü..example" to null,
            "." to null,
            "" to null,
        )
    for ((host, expectedHost) in expectedHosts) {
        test("normalises '$host' to $expectedHost") {
            assertEquals(expectedHost, normalizeHost(host))
        }
    }
}
