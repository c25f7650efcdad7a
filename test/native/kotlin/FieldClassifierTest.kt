package com.claspvault.extensions.core

import com.claspvault.extensions.core.FieldRole.EXCLUDED
import com.claspvault.extensions.core.FieldRole.PASSWORD
import com.claspvault.extensions.core.FieldRole.UNKNOWN
import com.claspvault.extensions.core.FieldRole.USERNAME

private const val TEXT_EMAIL = 0x21
private const val TEXT_PASSWORD = 0x81
private const val TEXT_VISIBLE_PASSWORD = 0x91
private const val NUMBER_PASSWORD = 0x12
private const val FLAG_NO_SUGGESTIONS = 0x80000

private fun testRole(
    description: String,
    expectedRole: FieldRole,
    hint: String? = null,
    inputType: Int = 0,
    htmlType: String? = null,
    label: String? = null,
) = test("$description is $expectedRole") {
    val signals = FieldSignals(listOfNotNull(hint), inputType, htmlType, listOfNotNull(label))
    assertEquals(expectedRole, FieldClassifier.classifyField(signals))
}

fun testFieldClassifier() {
    testRole("Android's password hint", PASSWORD, hint = "password")
    testRole("a current password, whatever its label", PASSWORD, hint = "current-password", label = "Confirm password")
    testRole("an HTML password input", PASSWORD, htmlType = "PASSWORD")
    testRole("a password input type with flags", PASSWORD, inputType = TEXT_PASSWORD or FLAG_NO_SUGGESTIONS)
    testRole("a numeric password", PASSWORD, inputType = NUMBER_PASSWORD)
    testRole("a revealed password", PASSWORD, inputType = TEXT_VISIBLE_PASSWORD, label = "loginPassword")
    testRole("a password in a form named new_session", PASSWORD, htmlType = "password", label = "new_session[password]")
    testRole("a masked field with a username hint", PASSWORD, hint = "username", htmlType = "password")

    testRole("Android's email hint", USERNAME, hint = "emailAddress")
    testRole("one token of several", USERNAME, hint = "section-login username webauthn")
    testRole("an HTML email input", USERNAME, htmlType = "email")
    testRole("an email input type", USERNAME, inputType = TEXT_EMAIL)
    testRole("a camel-case view id", USERNAME, label = "editUserName")
    testRole("a username with suggestions off", USERNAME, inputType = TEXT_VISIBLE_PASSWORD, label = "Username")
    testRole("a username with autocomplete off", USERNAME, hint = "off", label = "login_id")

    testRole("HTML's new password", EXCLUDED, hint = "new-password", htmlType = "password")
    testRole("Android's new password", EXCLUDED, hint = "newPassword", inputType = TEXT_PASSWORD)
    testRole("a labelled new password", EXCLUDED, htmlType = "password", label = "New password")
    testRole("a password confirmation", EXCLUDED, htmlType = "password", label = "password_confirmation")
    testRole("HTML's one-time code", EXCLUDED, hint = "one-time-code", htmlType = "password")
    testRole("Android's one-time code", EXCLUDED, hint = "smsOTPCode")
    testRole("a card's security code hint", EXCLUDED, hint = "cc-csc", htmlType = "password")
    testRole("a masked CVV", EXCLUDED, inputType = NUMBER_PASSWORD, label = "CVV")
    testRole("a search for users", EXCLUDED, label = "Search user")
    testRole("a hidden input", EXCLUDED, hint = "username", htmlType = "hidden")
    testRole("plain text that mentions a password", EXCLUDED, label = "Password hint")

    testRole("a field without signals", UNKNOWN)
    testRole("a word that only contains 'user'", UNKNOWN, label = "trousers")
}
