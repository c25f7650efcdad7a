package com.claspvault.extensions.core

fun testLoginSearch() {
    val logins =
        listOf(
            buildLogin("Café Bank", username = "alex", host = "bank.example"),
            buildLogin("Mail", username = "sam", host = "post.example"),
        )

    fun searchTitles(query: String) = searchLogins(logins, query).map { it.title }

    test("a blank query lists every login") {
        assertEquals(listOf("Café Bank", "Mail"), searchTitles(" "))
    }

    test("a search ignores case, accents and word order") {
        assertEquals(listOf("Café Bank"), searchTitles("ALEX cafe "))
    }

    test("a search finds a host") {
        assertEquals(listOf("Mail"), searchTitles("post"))
    }

    test("a search never reads passwords") {
        assertEquals(emptyList(), searchTitles(logins[0].password))
    }
}
