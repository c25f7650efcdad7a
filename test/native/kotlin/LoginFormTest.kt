package com.claspvault.extensions.core

import com.claspvault.extensions.core.FieldRole.EXCLUDED
import com.claspvault.extensions.core.FieldRole.PASSWORD
import com.claspvault.extensions.core.FieldRole.UNKNOWN
import com.claspvault.extensions.core.FieldRole.USERNAME

private const val PAGE_HOST = "example.com"
private const val IFRAME_HOST = "ads.example"

/** Each field's id is its index. */
private fun findForm(
    focusedIndex: Int,
    vararg roles: FieldRole,
) = findLoginForm(
    roles.mapIndexed { index, role ->
        FormField(
            index,
            role,
            isFocused =
                index == focusedIndex,
        )
    },
)

fun testLoginForm() {
    testFieldPairing()
    testHostIsolation()
    testFilledValues()
}

private fun testFieldPairing() {
    test("a focused username finds its password") {
        assertEquals(LoginForm(0, 1, null), findForm(0, USERNAME, PASSWORD))
    }

    test("a focused password finds its username") {
        assertEquals(LoginForm(0, 2, null), findForm(2, USERNAME, UNKNOWN, PASSWORD))
    }

    test("the first step of a two-step login has only a username") {
        assertEquals(LoginForm(0, null, null), findForm(0, USERNAME))
    }

    test("the second step of a two-step login has only a password") {
        assertEquals(LoginForm(null, 1, null), findForm(1, EXCLUDED, PASSWORD))
    }

    test("plain text directly before a password is the username") {
        assertEquals(LoginForm(0, 1, null), findForm(0, UNKNOWN, PASSWORD))
    }

    test("plain text between a username and a password gets no offer") {
        assertEquals(null, findForm(1, USERNAME, UNKNOWN, PASSWORD))
    }

    test("plain text alone gets no offer") {
        assertEquals(null, findForm(0, UNKNOWN, UNKNOWN))
    }

    test("an excluded field gets no offer") {
        assertEquals(null, findForm(2, USERNAME, PASSWORD, EXCLUDED))
    }

    test("a screen without a focused field gets no offer") {
        assertEquals(null, findForm(-1, USERNAME, PASSWORD))
    }

    test("of two forms, only the focused one is filled") {
        assertEquals(LoginForm(2, 3, null), findForm(3, USERNAME, PASSWORD, USERNAME, PASSWORD))
    }

    test("a newsletter field does not take the next form's password") {
        assertEquals(LoginForm(0, null, null), findForm(0, USERNAME, USERNAME, PASSWORD))
    }
}

private fun testHostIsolation() {
    val pageUsername = FormField(0, USERNAME, isFocused = true, ownHost = PAGE_HOST, ancestorHost = PAGE_HOST)
    val iframePassword = FormField(1, PASSWORD, ownHost = IFRAME_HOST, ancestorHost = PAGE_HOST)
    val unlabelledPassword = FormField(1, PASSWORD, ancestorHost = PAGE_HOST)

    test("an iframe from another host gets nothing") {
        assertEquals(LoginForm(0, null, PAGE_HOST), findLoginForm(listOf(pageUsername, iframePassword)))
    }

    test("a focused iframe asks for its own host, not the page's") {
        val fields = listOf(pageUsername.copy(isFocused = false), iframePassword.copy(isFocused = true))
        assertEquals(LoginForm(null, 1, IFRAME_HOST), findLoginForm(fields))
    }

    test("a field with an opaque origin gets nothing") {
        assertEquals(LoginForm(0, null, PAGE_HOST), findLoginForm(listOf(pageUsername, unlabelledPassword)))
    }

    test("a focused field with an opaque origin gets no offer") {
        assertEquals(null, findLoginForm(listOf(pageUsername.copy(isFocused = false), unlabelledPassword.copy(isFocused = true))))
    }

    test("fields take their container's host where the browser labels only containers") {
        val fields =
            listOf(
                FormField(0, USERNAME, isFocused = true, ancestorHost = PAGE_HOST),
                FormField(1, PASSWORD, ancestorHost = IFRAME_HOST),
                FormField(2, PASSWORD, ancestorHost = PAGE_HOST),
            )
        assertEquals(LoginForm(0, 2, PAGE_HOST), findLoginForm(fields))
    }

    test("an app's own field does not get the password for a page in its web view") {
        assertEquals(LoginForm(0, null, PAGE_HOST), findLoginForm(listOf(pageUsername, FormField(1, PASSWORD))))
    }

    test("a web view does not get the password for its app's own form") {
        assertEquals(LoginForm(0, null, null), findLoginForm(listOf(FormField(0, USERNAME, isFocused = true), unlabelledPassword)))
    }
}

private fun testFilledValues() {
    val form = LoginForm(0, 1, null)

    test("each field gets its own value") {
        assertEquals(mapOf(0 to "alex", 1 to "secret"), form.getValues(buildLogin(username = "alex", password = "secret")))
    }

    test("an empty username leaves the field as it is") {
        assertEquals(mapOf(1 to "secret"), form.getValues(buildLogin(username = "", password = "secret")))
    }
}
